"""The seeded accounts. Each has the address `<login>@example.com`."""

from datetime import datetime

from dev.seed.ids import derive_id
from hashmark.users.models import User

MAIN_LOGIN = "dana"

NAMED_MEMBERS = {
    MAIN_LOGIN: "Dana",
    "priya": "Priya N.",
    "ray": "Coach Ray",
    "marco": "Marco’s Locks",
    "wen": "Wen",
    "tess": "Tess & Joe",
    "oluwa": "Oluwa",
    "lou": "Big Lou",
    "hana": "Hana",
    "intern": "The Intern",
    "sol": "Sol",
}
OTHER_NAMES_TEXT = """
Aisha K., Ben T., Carmen V., Dmitri P., Elena R., Farid H., Gwen S., Hiro M., Imani J., Jules B.,
Kiran D., Lena W., Miguel A., Nadia F., Owen C., Paloma G., Quinn L., Rosa E., Sam O., Theo Z.,
Uma Y., Victor I., Willa N., Ximena T., Yara B., Zach M., Arjun S., Bea L., Colin F., Delia H.,
Emeka U., Fran D., Gus P., Helen K., Ira W., Jo C., Kat R., Leo V., Mina A., Noor E., Otto G.,
Pat J., Ravi Q., Sadie X., Tomás O., Uri B., Vera M., Walt S., Yuki T., Zoe N., Abe R., Cleo D.,
Dev L.
"""
OTHER_NAMES = [name.strip() for name in OTHER_NAMES_TEXT.split(",")]
MEMBERS = NAMED_MEMBERS | {f"member{index}": name for index, name in enumerate(OTHER_NAMES, 1)}

LONG_NAME_MEMBERS = {
    "maximiliana": "Maximiliana Wolfeschlegelstein",
    "bartholomew": "Bartholomew Featherstonehaugh!",
    "guadalupe": "María Guadalupe Hernández-Ruiz",
    "venkata": "Venkatanarasimha Rajuvaripetta",
    "wendell": "WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW",
    "quarterbacks": "Monday Morning Quarterback Mob",
}
DISPLAY_NAMES = MEMBERS | LONG_NAME_MEMBERS


def list_logins(count: int) -> list[str]:
    return list(MEMBERS)[:count]


def build_users(created_at: datetime) -> list[User]:
    return [
        User(
            id=derive_id(login),
            email=f"{login}@example.com",
            display_name=name,
            created_at=created_at,
        )
        for login, name in DISPLAY_NAMES.items()
    ]
