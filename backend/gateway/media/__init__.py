"""RTP audio, on aiortp."""
