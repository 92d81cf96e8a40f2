from datetime import datetime, timedelta

# Monday 8 February 2027, 13:00 in Madrid.
INITIAL_TIME = "2027-02-08T12:00:00Z"


class FakeClock:
    def __init__(self):
        self.reset_time()

    def __call__(self):
        return self._now

    def reset_time(self):
        self.set_time(INITIAL_TIME)

    def set_time(self, iso_time):
        self._now = datetime.fromisoformat(iso_time)

    def advance_time(self, **duration):
        self._now += timedelta(**duration)
