from tests.support.server import SIGN_IN_CODE

EMAIL = "ana@example.com"
WRONG_CODE = "999999"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, email=EMAIL, code=SIGN_IN_CODE):
    return client.post("/auth/verify", json={"email": email, "code": code})
