SECRET_KEY = "test-secret-key-0123456789-abcdefghij"
ENCRYPTION_KEY = "test-encryption-key-0123456789-abcdef"
