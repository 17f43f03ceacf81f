from accounts.models import User
from common.errors import InvalidToken
from farms.models import Farm

# A farm is missing only when its account was deleted after the request was authenticated.


def get_farm(*, owner: User) -> Farm:
    try:
        return Farm.objects.get(owner=owner)
    except Farm.DoesNotExist as error:
        raise InvalidToken from error


def lock_farm(*, owner: User) -> Farm:
    """Return the farm, locked until the transaction ends. Every write to a farm holds this lock."""
    try:
        return Farm.objects.select_for_update().get(owner=owner)
    except Farm.DoesNotExist as error:
        raise InvalidToken from error
