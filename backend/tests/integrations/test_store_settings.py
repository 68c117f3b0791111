import pytest

from app.core.settings import load_settings
from app.integrations.store_settings import AppleSettings, FcmSettings, GooglePlaySettings


@pytest.mark.parametrize(
    ("settings_class", "variable"),
    [
        (AppleSettings, "APPLE_PRIVATE_KEY_FILE"),
        (AppleSettings, "APPLE_ROOT_CERTIFICATE_FILE"),
        (FcmSettings, "FCM_SERVICE_ACCOUNT_FILE"),
        (GooglePlaySettings, "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"),
    ],
)
def test_credential_file_in_another_format_stops_start_up_with_its_name(
    monkeypatch, tmp_path, settings_class, variable
):
    path = tmp_path / "google-services.json"
    path.write_text('{"project_info": {}}')
    monkeypatch.setenv(variable, str(path))

    with pytest.raises(SystemExit, match=f"{variable}: Value error"):
        load_settings(settings_class)
