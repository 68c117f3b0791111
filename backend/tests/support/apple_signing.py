"""A generated certificate chain that signs payloads in the App Store's format."""

from base64 import b64encode
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

# Apple's verifier requires these marker extensions.
INTERMEDIATE_MARKER_OID = "1.2.840.113635.100.6.2.1"
LEAF_MARKER_OID = "1.2.840.113635.100.6.11.1"


class AppleSigner:
    def __init__(self) -> None:
        self._keys = {
            name: ec.generate_private_key(ec.SECP256R1())
            for name in ("root", "intermediate", "leaf")
        }
        self.root_certificate_der = self._create_certificate("root", "root")
        self._chain = [
            self._create_certificate("leaf", "intermediate", LEAF_MARKER_OID),
            self._create_certificate("intermediate", "root", INTERMEDIATE_MARKER_OID),
            self.root_certificate_der,
        ]

    def sign_payload(self, payload: Mapping[str, object]) -> str:
        claims = {name: value for name, value in payload.items() if value is not None}
        headers = {"x5c": [b64encode(certificate).decode() for certificate in self._chain]}
        return jwt.encode(claims, jwt.Key.load(self._keys["leaf"], "ES256"), "ES256", headers)

    def _create_certificate(
        self, subject: str, issuer: str, marker_oid: str | None = None
    ) -> bytes:
        is_authority = subject != "leaf"
        public_key = self._keys[subject].public_key()
        issuer_key = self._keys[issuer]
        key_usage = x509.KeyUsage(
            digital_signature=True,
            content_commitment=False,
            key_encipherment=False,
            data_encipherment=False,
            key_agreement=False,
            key_cert_sign=is_authority,
            crl_sign=is_authority,
            encipher_only=False,
            decipher_only=False,
        )
        builder = (
            x509.CertificateBuilder()
            .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
            .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
            .public_key(public_key)
            .serial_number(x509.random_serial_number())
            .not_valid_before(datetime.now(UTC) - timedelta(days=1))
            .not_valid_after(datetime.now(UTC) + timedelta(days=1))
            .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
            .add_extension(key_usage, critical=True)
            .add_extension(x509.SubjectKeyIdentifier.from_public_key(public_key), critical=False)
            .add_extension(
                x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
                critical=False,
            )
        )
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        return builder.sign(issuer_key, hashes.SHA256()).public_bytes(Encoding.DER)
