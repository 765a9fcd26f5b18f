from datetime import date

from rowan.domain.date_value import DateValue

MAX_LIVING_AGE = 110


def is_person_deceased(
    is_marked_deceased: bool, birth: DateValue | None, death: DateValue | None, today: date
) -> bool:
    """A death date implies death, and so does a birth more than MAX_LIVING_AGE years ago."""
    if is_marked_deceased or death is not None:
        return True
    if birth is None or birth.year is None:
        return False
    return today.year - birth.year > MAX_LIVING_AGE
