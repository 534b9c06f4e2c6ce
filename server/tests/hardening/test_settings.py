import pytest
from environs import EnvError

from tezgah.config import load_config


def test_missing_secret_key_prevents_the_start(environment):
    environment.delenv("SECRET_KEY")

    with pytest.raises(EnvError, match="SECRET_KEY"):
        load_config()


@pytest.mark.parametrize("secret_key", ["0123456789abcdef", "changeme" * 8])
def test_weak_secret_key_prevents_the_start(environment, secret_key):
    environment.setenv("SECRET_KEY", secret_key)

    with pytest.raises(EnvError, match="openssl rand"):
        load_config()


def test_mail_uses_tls_by_default(environment):
    environment.delenv("MAIL_USE_TLS")

    assert load_config()["MAIL_USE_TLS"] is True
