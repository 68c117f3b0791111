"""The SIP gateway: answers the trunk's calls as the API decides and uploads the recordings."""
