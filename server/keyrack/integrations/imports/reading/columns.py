"""Recognizes a file's columns and layout from its headers."""

import re

from keyrack.integrations.imports.errors import EarningsReportError
from keyrack.integrations.imports.schemas import ImportField, Layout, PreviewColumn
from keyrack.integrations.imports.texts import build_key, index_synonyms

# English and Slovenian headers, those of Booking.com and Airbnb in other languages, and those of
# Cloudbeds, Lodgify and Vrbo. Where a file has two headers of one field, the one that is listed
# first here wins. Notes are joined instead.
FIELDS_BY_HEADER = index_synonyms(
    {
        ImportField.GUEST_NAME: """guest name(s), guest name, main guest name, main guest, guest,
            full name, name and surname, first name, guest first name, name, customer,
            customer name, client, inquirer, traveler name, traveler first name, ime in priimek,
            priimek in ime, ime gosta, gost, ime, stranka, ime(na) gosta, Gästename(n),
            Name des Gastes, Gast, nombre del huésped, nom du voyageur, nome dell'ospite""",
        ImportField.LAST_NAME: """last name, surname, family name, guest last name,
            traveler last name, priimek""",
        ImportField.BOOKER_NAME: """booked by, booker name, nosilec rezervacije, rezerviral,
            nositelj rezervacije, gebucht von""",
        ImportField.ARRIVAL: """arrival, arrival date, date of arrival, date arrival, check-in,
            check-in date, start date, date from, from, start, prihod, datum prihoda, prijava, od,
            Anreise, Startdatum, fecha de inicio, date de début, data di inizio""",
        ImportField.DEPARTURE: """departure, departure date, date of departure, date departure,
            check-out, check-out date, end date, date to, to, until, end, odhod, datum odhoda,
            odjava, do, Abreise, Enddatum, fecha de finalización, date de fin, data di fine""",
        ImportField.NIGHT_COUNT: """nights, # of nights, number of nights, no. of nights,
            duration (nights), nights stay, noči, št. noči, število noči, trajanje (noči),
            Anzahl der Nächte, número de noches""",
        ImportField.UNIT: """unit, unit name, room, room name, room number, room no., apartment,
            apartment name, listing, listing name, unit type, room type, accommodation, house name,
            rental name, property name, enota, soba, št. sobe, številka sobe, apartma, nastanitev,
            namestitev, tip sobe, vrsta sobe, tip enote, vrsta enote, vrsta jedinice,
            Art der Wohneinheit, Inserat, anuncio, annonce, annuncio""",
        ImportField.ROOM_COUNT: """rooms, number of rooms, units, sobe, št. sob, število sob,
            enote, jedinice, Zimmer""",
        ImportField.GUEST_COUNT: """persons, people, guests, # of guests, number of guests,
            no. of guests, pax, osebe, oseb, št. oseb, število oseb, gostje, št. gostov,
            število gostov, osobe, Personen""",
        ImportField.ADULTS: """adults, # of adults, number of adults, no. of adults, odrasli,
            št. odraslih, število odraslih, Erwachsene, Anzahl der Erwachsenen,
            número de adultos""",
        ImportField.CHILDREN: """children, # of children, number of children, no. of children,
            kids, otroci, št. otrok, število otrok, djeca, Kinder, Anzahl der Kinder,
            número de niños""",
        ImportField.TOTAL_PRICE: """accommodation total, total price, total amount, total payment,
            total, grand total, price, amount, earnings, revenue, skupna cena, cena skupaj,
            skupni znesek, skupaj, znesek, cena, cijena, Preis, Einkünfte, ganancias, revenus,
            guadagni""",
        ImportField.NIGHTLY_PRICE: """price per night, price/night, nightly price, nightly rate,
            cena na noč, cena/noč, cena nočitve""",
        ImportField.CURRENCY: "currency, valuta, Währung",
        ImportField.STATUS: """status, booking status, reservation status, stanje, Buchungsstatus,
            estado, statut, stato""",
        ImportField.CHANNEL: """channel, source, booking source, platform, portal, kanal,
            prodajni kanal, vir, vir rezervacije""",
        ImportField.COMMISSION_PCT: """commission %, commission pct, provizija %, % provizije,
            Kommission %""",
        ImportField.COMMISSION_AMOUNT: """commission amount, znesek provizije, iznos provizije,
            Kommissionsbetrag""",
        ImportField.BOOKING_NUMBER: """book number, booking number, booking no., booking id,
            booking reference, reservation number, reservation id, confirmation code,
            external reference, št. rezervacije, številka rezervacije, broj rezervacije,
            Buchungsnummer, Bestätigungs-Code, código de confirmación, code de confirmation,
            codice di conferma, reference, ref""",
        ImportField.CREATED_AT: """created, created at, date created, booked on, booked,
            booking date, reservation date, datum rezervacije, rezervirano, gebucht am, gebucht,
            reservada, réservée, prenotata""",
        ImportField.CANCELLED_AT: """cancellation date, cancelation date, date of cancellation,
            cancelled on, canceled on, cancelled at, canceled at, date cancelled, datum odpovedi,
            datum preklica, datum storna, datum otkazivanja, Stornierungsdatum, storniert am,
            fecha de cancelación, date d'annulation, data di cancellazione""",
        ImportField.COUNTRY: """country, guest country, booker country, country code, country name,
            nationality, država, državljanstvo""",
        ImportField.PHONE: """phone, phone number, telephone, tel, mobile, guest phone, contact,
            telefon, telefonska številka, GSM, Kontakt, contacto, contatti""",
        ImportField.EMAIL: """e-mail, e-mail address, guest e-mail, mail, e-pošta, e-naslov,
            elektronska pošta""",
        ImportField.NOTE: """note, notes, remarks, comment, comments, opomba, opombe, napomene,
            Bemerkungen""",
        ImportField.UNIT_MOVES: "unit moves",
        ImportField.PRICE_ESTIMATED: "price estimated",
        ImportField.NIGHTS_RELEASED: "nights released",
    }
)

# Headers whose meaning is certain only in one layout.
LAYOUT_FIELDS_BY_HEADER = {
    Layout.KEYRACK: {"reference": ImportField.REFERENCE},
    Layout.BOOKING: {"commission": ImportField.COMMISSION_AMOUNT},
}

# A file has a layout if it has all headers of one of these sets.
LAYOUT_SIGNATURES = [
    (Layout.KEYRACK, {"reference", "unitmoves"}),
    (Layout.AIRBNB, {"confirmationcode", "earnings"}),
    (Layout.AIRBNB, {"bestatigungscode", "einkunfte"}),
    (Layout.AIRBNB, {"codigodeconfirmacion", "ganancias"}),
    (Layout.AIRBNB, {"codedeconfirmation", "revenus"}),
    (Layout.AIRBNB, {"codicediconferma", "guadagni"}),
    (Layout.BOOKING, {"booknumber"}),
    (Layout.BOOKING, {"bookercountry"}),
    (Layout.BOOKING, {"geniusbooker"}),
    (Layout.BOOKING, {"buchungsnummer", "kommissionsbetrag"}),
]
EARNINGS_REPORT_SIGNATURES = [
    {"confirmationcode", "grossearnings"},
    {"bestatigungscode", "bruttoeinkunfte"},
    {"codigodeconfirmacion", "ingresosbrutos"},
    {"codedeconfirmation", "revenusbruts"},
    {"codicediconferma", "guadagnilordi"},
]
# "Guest name(s)" and its translations.
NAME_LIST_KEYS = {"guestnames", "imenagosta", "gastenamen"}

# "Price (EUR)", "Cena v EUR", "Total €", "Arrival (dd/mm/yyyy)"
HEADER_SUFFIX = re.compile(
    r"[(\[]([^()\[\]]*)[)\]]$|(?: in| v)?(?:[ _](EUR|USD|GBP|CHF)| ?([€$£]))$", re.I
)
# Words with which a suffix changes a header's meaning: "Price (EUR/night)", "Children (ages)"
NIGHTLY_SUFFIX = re.compile(r"\b(night|nightly|day|no[čc]|no[čc]itev|dan)\b", re.I)
OTHER_QUANTITY_SUFFIX = re.compile(r"\b(person|oseb[oa]|ages?|starost|time|ura)\b", re.I)
TOTAL_KEYS = {"total", "skupaj"}
PRICE_FIELDS = {ImportField.TOTAL_PRICE, ImportField.NIGHTLY_PRICE}


def get_header_suffix(header: str) -> str:
    match = HEADER_SUFFIX.search(header)
    return "".join(match.groups("")) if match else ""


def build_header_key(header: str) -> str:
    key = build_key(header)
    suffix = get_header_suffix(header)
    if key in FIELDS_BY_HEADER or OTHER_QUANTITY_SUFFIX.search(suffix):
        return key
    key = build_key(HEADER_SUFFIX.sub("", header))
    is_price = FIELDS_BY_HEADER.get(key) is ImportField.TOTAL_PRICE
    return "pricepernight" if is_price and NIGHTLY_SUFFIX.search(suffix) else key


def find_field(header: str) -> ImportField | None:
    return FIELDS_BY_HEADER.get(build_header_key(header))


def collect_known_fields(headers: list[str]) -> set[ImportField]:
    return set(filter(None, map(find_field, headers)))


def is_name_list(column: PreviewColumn) -> bool:
    return column.field is ImportField.GUEST_NAME and build_key(column.header) in NAME_LIST_KEYS


def is_guest_total(headers: list[str], index: int) -> bool:
    """In "Adults, Children, Total, Price", the total is a number of guests."""
    return (
        index > 0
        and build_key(headers[index]) in TOTAL_KEYS
        and not get_header_suffix(headers[index])
        and find_field(headers[index - 1]) is ImportField.CHILDREN
        and not PRICE_FIELDS.isdisjoint(map(find_field, headers[index + 1 :]))
    )


def detect_layout(headers: list[str]) -> Layout:
    keys = {build_header_key(header) for header in headers}
    if any(keys >= signature for signature in EARNINGS_REPORT_SIGNATURES):
        raise EarningsReportError("file lists Airbnb payouts; expected the reservations export.")
    layouts = (layout for layout, signature in LAYOUT_SIGNATURES if keys >= signature)
    return next(layouts, Layout.SPREADSHEET)


def detect_fields(headers: list[str], layout: Layout) -> list[ImportField | None]:
    """Return each column's field. No field but the note is given to two columns."""
    keys = [
        "guests" if is_guest_total(headers, index) else build_header_key(header)
        for index, header in enumerate(headers)
    ]
    fields: list[ImportField | None] = [
        ImportField.NOTE if FIELDS_BY_HEADER.get(key) is ImportField.NOTE else None for key in keys
    ]
    for key, field in (FIELDS_BY_HEADER | LAYOUT_FIELDS_BY_HEADER.get(layout, {})).items():
        if key in keys and field not in fields:
            fields[keys.index(key)] = field
    # Without another column of units, an owner's "Rooms" names the rooms instead of counting them.
    if layout is Layout.SPREADSHEET and ImportField.UNIT not in fields:
        return [ImportField.UNIT if field is ImportField.ROOM_COUNT else field for field in fields]
    return fields
