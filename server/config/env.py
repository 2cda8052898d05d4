import environ

env = environ.Env()  # type: ignore[no-untyped-call]
