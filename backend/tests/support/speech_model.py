"""A tiny ONNX model with the file layout and tensor interface of a NeMo transducer.

It recognizes no speech. It emits the next token of `TOKENS`, in a cycle, each time the input
changes between silence and sound, which exercises the real sherpa-onnx runtime without a download.
"""

from pathlib import Path

import onnx

# A sound emits one pair of tokens, and so one word: the first at its start, the second at its end.
TOKENS = ["▁Ciao", ",", "▁richiama", "mi", "▁domani", "."]
BLANK_ID = len(TOKENS)

HEADER = '<ir_version: 8, opset_import: ["" : 17]>'

# Outputs 1 for each 80 ms frame with sound and 0 for each frame without.
ENCODER = """
encoder (float[N, 80, T] features, int64[N] length) => (float[N, 1, U] sound, int64[N] count) {
    threshold = Constant <value = float {-6}> ()
    subsampling_factor = Constant <value = int64 {8}> ()
    energy = ReduceMax <axes = [1]> (features)
    frame_energy = MaxPool <kernel_shape = [8], strides = [8], auto_pad = "SAME_UPPER"> (energy)
    has_sound = Greater (frame_energy, threshold)
    sound = Cast <to = 1> (has_sound)
    count = Div (length, subsampling_factor)
}
"""

# Outputs the number of tokens emitted so far, which it keeps in its first state tensor.
DECODER = """
decoder (int32[N, 1] token, int32[N] length, float[1, N, 1] hidden, float[1, N, 1] cell)
    => (float[1, N, 1] token_count, int32[N] next_length,
        float[1, N, 1] next_hidden, float[1, N, 1] next_cell) {
    one = Constant <value = float {1}> ()
    token_count = Identity (hidden)
    next_length = Identity (length)
    next_hidden = Add (hidden, one)
    next_cell = Identity (cell)
}
"""

# An odd token count means that the previous frame had sound.
JOINER = f"""
joiner (float[N, 1, 1] sound, float[N, 1, 1] token_count)
    => (float[N, 1, 1, {BLANK_ID + 1}] logits) {{
    two = Constant <value = float {{2}}> ()
    blank_id = Constant <value = float {{{BLANK_ID}}}> ()
    depth = Constant <value = float {{{BLANK_ID + 1}}}> ()
    values = Constant <value = float[2] {{0, 1}}> ()
    previous_sound = Mod <fmod = 1> (token_count, two)
    is_unchanged = Equal (sound, previous_sound)
    next_token_id = Mod <fmod = 1> (token_count, blank_id)
    token_id = Where (is_unchanged, blank_id, next_token_id)
    logits = OneHot (token_id, depth, values)
}}
"""

METADATA = {
    "vocab_size": str(len(TOKENS)),
    "subsampling_factor": "8",
    "normalize_type": "NA",
    "pred_rnn_layers": "1",
    "pred_hidden": "1",
}


def write_speech_model(model_directory: Path) -> Path:
    """Write the model files to `model_directory` and return that directory."""
    model_directory.mkdir(parents=True, exist_ok=True)
    for name, graph in {"encoder": ENCODER, "decoder": DECODER, "joiner": JOINER}.items():
        model = onnx.parser.parse_model(HEADER + graph)
        onnx.helper.set_model_props(model, METADATA)
        onnx.save(model, model_directory / f"{name}.onnx")
    lines = [f"{token} {token_id}\n" for token_id, token in enumerate([*TOKENS, "<blk>"])]
    (model_directory / "tokens.txt").write_text("".join(lines), encoding="utf-8")
    return model_directory
