"""SIP signalling, on sippy."""
