"""A loopback SMTP server that records what it receives."""

import ssl
from base64 import b64decode
from contextlib import contextmanager, suppress
from email import message_from_bytes, policy
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread


class SmtpHandler(BaseRequestHandler):
    def handle(self):
        # A client that rejects the certificate closes the connection during the handshake.
        with suppress(OSError):
            self.reader = self.request.makefile("rb")
            if self.server.security == "tls":
                self.start_tls()
            if not self.server.is_stalled:
                self.send_reply("220 ready")
            while line := self.reader.readline():
                self.handle_command(line.decode().split())
        self.reader.close()
        self.request.close()

    def handle_command(self, words):
        match words[0].upper():
            case "EHLO":
                extension = "250-STARTTLS\r\n" if self.server.security == "starttls" else ""
                self.send_reply(f"250-localhost\r\n{extension}250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            case "AUTH":
                self.server.credentials = b64decode(words[2]).decode().split("\0")[1:]
                self.send_reply("235 accepted")
            case "RCPT":
                self.send_reply(f"{self.server.recipient_reply_code} {words[1]}")
            case "DATA":
                self.send_reply("354 continue")
                self.receive_message()
                self.send_reply("250 queued")
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("250 ok")

    def receive_message(self):
        lines = iter(self.reader.readline, b".\r\n")
        content = b"".join(line.removeprefix(b".") for line in lines)
        self.server.messages.append(message_from_bytes(content, policy=policy.default))
        self.server.was_encrypted = isinstance(self.request, ssl.SSLSocket)

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())

    def start_tls(self):
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        context.load_cert_chain(self.server.certificate_path)
        self.request = context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")


class SmtpServer(ThreadingTCPServer):
    daemon_threads = True
    allow_reuse_address = True

    def __init__(self, security, certificate_path, port):
        super().__init__(("127.0.0.1", port), SmtpHandler)
        self.port = self.server_address[1]
        self.security = security
        self.certificate_path = certificate_path
        self.recipient_reply_code = 250
        self.is_stalled = False
        self.messages = []
        self.credentials = None
        self.was_encrypted = None


@contextmanager
def run_smtp_server(security="none", certificate_path=None, port=0):
    with SmtpServer(security, certificate_path, port) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
