from apps.accounts.tests.fixtures import route_requests_to_stand_ins, run_commit_hooks_at_once

__all__ = ["route_requests_to_stand_ins", "run_commit_hooks_at_once"]
