"""The demo guesthouse's booking page, with its texts and pictures."""

from decimal import Decimal
from io import BytesIO
from pathlib import Path
from typing import NamedTuple
from uuid import uuid4

from PIL import Image
from sqlalchemy import func, select

from dev.server.demo_booking_page.interiors import Decor, draw_bedroom, draw_sitting_room
from dev.server.demo_booking_page.landscapes import AUTUMN, EVENING, MORNING, draw_house, draw_lake
from dev.server.sample_data.properties import SampleProperty
from keyrack.core.stored_files import write_file
from keyrack.guest_site.booking.setup.photos import PhotoSize
from keyrack.guest_site.booking.setup.settings import BookingPageInput
from keyrack.guest_site.language import LANGUAGE_NAMES
from keyrack.models.booking_page import BookingPage, Photo, UnitDescription
from keyrack.models.channels import BookingSite, Channel
from keyrack.models.units import Unit, UnitType

SETTINGS = BookingPageInput(
    slug="vila-jezero",
    is_enabled=True,
    headline={
        "en": "Your stay by Lake Bled",
        "sl": "Vaš oddih ob Blejskem jezeru",
        "de": "Ihr Urlaub am Bleder See",
        "it": "Il tuo soggiorno sul lago di Bled",
    },
    description={
        "en": "Our family has run this house on the quiet side of the lake for three generations. "
        "The shore is two minutes away on foot, and the town ten.\n\n"
        "Breakfast is served in the garden, with bread from our own oven. Borrow a bike or our "
        "rowing boat, and come back to the sauna.",
        "sl": "Hišo na mirni strani jezera naša družina vodi že tri generacije. Do obale sta peš "
        "dve minuti, do mesta deset.\n\nZajtrk s kruhom iz domače peči postrežemo na vrtu. "
        "Izposodite si kolo ali čoln, dan pa sklenite v savni.",
        "de": "Unsere Familie führt dieses Haus an der ruhigen Seite des Sees seit drei "
        "Generationen. Zum Ufer sind es zwei Gehminuten, in den Ort zehn.\n\nDas Frühstück mit "
        "Brot aus dem eigenen Ofen gibt es im Garten. Leihen Sie ein Rad oder unser Ruderboot, "
        "danach wartet die Sauna.",
        "it": "Da tre generazioni la nostra famiglia gestisce questa casa sul lato tranquillo del "
        "lago. La riva è a due minuti a piedi, il paese a dieci.\n\nLa colazione, con il pane del "
        "nostro forno, è servita in giardino. Prendi una bici o la barca a remi, poi ti aspetta "
        "la sauna.",
    },
    terms={
        "en": "After the free cancellation period, we keep the deposit. The house is non-smoking, "
        "and quiet from 22:00 to 07:00.",
        "sl": "Po izteku roka za brezplačno odpoved akontacijo zadržimo. V hiši se ne kadi, nočni "
        "mir pa velja od 22.00 do 7.00.",
    },
    deposit_pct=Decimal(30),
    free_cancellation_days=7,
    registration_number="0000000000",
)


class SampleListing(NamedTuple):
    # In the order of LANGUAGE_NAMES.
    titles: tuple[str, ...]
    square_metres: int
    decor: Decor


LISTINGS_BY_UNIT_NAME = {
    "Lake Suite": SampleListing(
        ("Lake Suite", "Jezerska suita", "Seesuite", "Suite sul lago"),
        48,
        Decor("#e4edf0", "#2f6f86", "#e0a458"),
    ),
    "Room 1": SampleListing(
        ("Double room", "Dvoposteljna soba", "Doppelzimmer", "Camera doppia"),
        22,
        Decor("#f3ead9", "#6f9677", "#d9825b"),
    ),
    "Room 4": SampleListing(
        ("Triple room", "Triposteljna soba", "Dreibettzimmer", "Camera tripla"),
        27,
        Decor("#f1e3dc", "#b5654f", "#e8c07d"),
    ),
    "Studio": SampleListing(("Studio",), 30, Decor("#e9e7ef", "#5b6391", "#e7a8a0")),
    "Attic": SampleListing(
        ("Attic apartment", "Mansardni apartma", "Dachwohnung", "Mansarda"),
        44,
        Decor("#f6efe2", "#c99a3f", "#4f7a80"),
    ),
    "Garden": SampleListing(
        ("Garden apartment", "Vrtni apartma", "Gartenwohnung", "Casa giardino"),
        58,
        Decor("#e3ecdf", "#47745a", "#e6b655"),
    ),
    "Chalet": SampleListing(("Chalet", "Brunarica"), 85, Decor("#ead7bd", "#9c3f3a", "#52705e")),
    "Loft": SampleListing(("Loft",), 34, Decor("#e6e4e0", "#46505c", "#d98b4f")),
    "Castle View": SampleListing(
        ("Castle view room", "Soba s pogledom na grad", "Burgblick", "Vista castello"),
        26,
        Decor("#efe4ea", "#7c4f6e", "#dcb574"),
    ),
    "Boathouse": SampleListing(
        ("Boathouse", "Čolnarna", "Bootshaus", "Casa delle barche"),
        52,
        Decor("#dfeeee", "#2b8a8a", "#f0c987"),
    ),
}


def insert_demo_booking_page(sample: SampleProperty, storage_directory: Path) -> None:
    session, property_id = sample.session, sample.property.id
    session.add(BookingPage(property_id=property_id, hidden_unit_ids=[], **vars(SETTINGS)))
    session.add(
        Channel(property_id=property_id, name="Website", site=BookingSite.WEBSITE, commission_pct=0)
    )
    views = [draw_lake(MORNING, 3), draw_lake(EVENING, 5, 520), draw_lake(AUTUMN, 8, 680)]
    pictures: list[tuple[Unit | None, Image.Image]] = [
        (None, views[0]),
        (None, draw_house(MORNING, 2, "#fff6e4", "#3f7a5e")),
        (None, views[1]),
    ]
    for index, unit in enumerate(sample.units):
        if listing := LISTINGS_BY_UNIT_NAME.get(unit.name):
            session.add(describe_unit(unit, listing))
            pictures += [(unit, item) for item in draw_unit(unit, listing.decor, views[index % 3])]

    directory = (
        storage_directory / "photos" / str(session.scalar(select(func.get_installation_id())))
    )
    for sort_index, (subject, picture) in enumerate(pictures):
        photo_id = uuid4()
        session.add(
            Photo(
                id=photo_id,
                property_id=property_id,
                unit_id=subject.id if subject else None,
                sort_index=sort_index,
                digest=photo_id.hex,
            )
        )
        write_file(directory / PhotoSize.LARGE / str(photo_id), encode_jpeg(picture))
        write_file(directory / PhotoSize.SMALL / str(photo_id), encode_jpeg(picture.reduce(2)))


def describe_unit(unit: Unit, listing: SampleListing) -> UnitDescription:
    features = (
        {"en": "balcony", "sl": "balkon", "de": "Balkon", "it": "balcone"}
        if unit.type is UnitType.ROOM
        else {"en": "kitchen", "sl": "kuhinja", "de": "Küche", "it": "cucina"}
    )
    return UnitDescription(
        unit_id=unit.id,
        title=dict(zip(LANGUAGE_NAMES, listing.titles, strict=False)),
        highlights={
            language: f"{listing.square_metres} m² · {feature}"
            for language, feature in features.items()
        },
        description={
            "en": "Oak floors, a wide bed with linen sheets, and a window on the lake. "
            "The bathroom has a walk-in shower. Wi-Fi and parking are included.",
            "sl": "Hrastov pod, široka postelja z laneno posteljnino in okno proti jezeru. "
            "Kopalnica ima prho. Wi-Fi in parkirišče sta vključena.",
            "de": "Eichenboden, ein breites Bett mit Leinenwäsche und ein Fenster zum See. "
            "Das Bad hat eine Dusche. WLAN und Parkplatz sind inbegriffen.",
            "it": "Pavimento in rovere, un letto ampio con lenzuola di lino e una finestra sul "
            "lago. Il bagno ha la doccia. Wi-Fi e parcheggio sono inclusi.",
        },
    )


def draw_unit(unit: Unit, decor: Decor, view: Image.Image) -> list[Image.Image]:
    bedroom = draw_bedroom(decor, view)
    if unit.type is UnitType.ROOM:
        return [bedroom]
    if unit.type is UnitType.HOUSE:
        return [draw_house(AUTUMN, 4, "#c99a68", decor.fabric), bedroom]
    sitting_room = draw_sitting_room(decor, view)
    return [bedroom, sitting_room] if unit.type is UnitType.STUDIO else [sitting_room, bedroom]


def encode_jpeg(picture: Image.Image) -> bytes:
    output = BytesIO()
    picture.save(output, "JPEG", quality=88)
    return output.getvalue()
