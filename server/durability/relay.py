from threading import Event

from werkzeug import Request, Response


class FaultyRelay:
    """A push relay that can fail or stall. It records only the pushes that it accepts."""

    def __init__(self):
        self.pushes = []
        self.is_failing = False
        self.has_failed_request = Event()
        self.may_respond = Event()

    @Request.application
    def __call__(self, request):
        messages = request.json["notifications"]
        if self.is_failing:
            self.has_failed_request.set()
            self.may_respond.wait()
            return Response(status=502)
        self.pushes += [(token, item["data"]["body"]["reportId"]) for item in messages for token in item["tokens"]]
        return Response("{}")
