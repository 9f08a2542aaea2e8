"""With this directory on PYTHONPATH, every `lunchbell` process runs on a school morning.

The production server has no setting for the time, and takes no order at night or at the weekend.
"""

from datetime import datetime

from lunchbell.clock import SystemClock

SystemClock.get_time = lambda _self: datetime.fromisoformat("2027-01-13T15:00:00+00:00")
