"""Symmetric encryption of secrets stored in the database, under FIELD_ENCRYPTION_KEY."""

from cryptography.fernet import Fernet
from django.conf import settings


def encrypt_secret(plaintext: bytes) -> str:
    return Fernet(settings.FIELD_ENCRYPTION_KEY).encrypt(plaintext).decode()


def decrypt_secret(ciphertext: str) -> bytes:
    return Fernet(settings.FIELD_ENCRYPTION_KEY).decrypt(ciphertext)
