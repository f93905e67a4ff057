"""The names of statuses in the channels' languages, and those that an owner has mapped."""

from dataclasses import dataclass, field
from functools import lru_cache

from keyrack.integrations.imports.errors import InvalidCellError
from keyrack.integrations.imports.limits import MAX_STATUS_NAME_COUNT
from keyrack.integrations.imports.reading.values import parse_name
from keyrack.integrations.imports.schemas import StatusName
from keyrack.integrations.imports.texts import build_key, index_synonyms
from keyrack.models.reservations import ReservationStatus

# English, Slovenian, Croatian, German, Spanish, French, Italian, Dutch, Polish and Portuguese.
STATUSES_BY_KEY = index_synonyms(
    {
        ReservationStatus.CONFIRMED: """confirmed, ok, booked, reserved, accepted, paid, modified,
            upcoming, arriving today, arriving tomorrow, trip change requested, potrjeno, potrjena,
            potrjen, rezervirano, plačano, potvrđeno, potvrđena, bestätigt, gebucht, reserviert,
            bezahlt, confirmada, confirmado, reservada, confirmée, confirmé, confermata, confermato,
            prenotata, bevestigd, geboekt, potwierdzona, potwierdzono""",
        ReservationStatus.CHECKED_IN: """checked in, check-in, in house, currently hosting,
            checking out today, checking out tomorrow, prijavljen, prijavljena, prijavljeno,
            eingecheckt, angereist, aktueller Gast, estancia en curso, séjour en cours, in corso,
            ingecheckt, zameldowany""",
        ReservationStatus.CHECKED_OUT: """checked out, check-out, completed, departed, stayed,
            past guest, review guest, review guest - expires soon, awaiting guest review, odjavljen,
            odjavljena, odjavljeno, zaključeno, zaključena, završeno, završena, ausgecheckt,
            abgereist, abgeschlossen, früherer Gast, ehemaliger Gast, huésped anterior,
            antiguo huésped, finalizada, completada, ancien voyageur, terminée, ospite precedente,
            completata, conclusa, uitgecheckt, eerdere gast, voltooid, zakończona, wymeldowany,
            hóspede anterior, concluída""",
        ReservationStatus.CANCELLED: """cancelled, canceled, preklicano, preklicana, preklican,
            odpovedano, odpovedana, odpovedan, odpoved, stornirano, stornirana, storno, otkazano,
            otkazana, storniert, vom Gast storniert, von dir storniert, von Airbnb storniert,
            cancelada, cancelado, anulada, annulée, annulé, cancellata, cancellato, annullata,
            annullato, geannuleerd, anulowana, anulowano, odwołana""",
        ReservationStatus.NO_SHOW: """no-show, ni prišel, ni prišla, ni prihoda, neprihod,
            nedolazak, nicht erschienen, Nichtanreise, no presentado, non-présentation,
            mancata presentazione, niet verschenen, niepojawienie się, não comparecimento""",
    }
)
# "cancelled_by_hotel", "Canceled by Airbnb", "Arriving in 3 days"
STATUSES_BY_PREFIX = index_synonyms(
    {
        ReservationStatus.CANCELLED: """cancelled by, canceled by, storniert von, storniert vom,
            storniert durch, cancelación por, cancelada por, cancelado por, annulée par, annulé par,
            cancellata da, annullata da, geannuleerd door, anulowana przez, cancelada pelo,
            cancelado pelo""",
        ReservationStatus.CONFIRMED: "arriving in",
    }
)


@lru_cache
def find_status(text: str) -> ReservationStatus | None:
    key = build_key(text)
    prefixed = (status for prefix, status in STATUSES_BY_PREFIX.items() if key.startswith(prefix))
    return STATUSES_BY_KEY.get(key) or next(prefixed, None)


def build_status_key(name: str) -> str:
    """A `name` without letters, such as "✓", is its own key."""
    return build_key(name) or name


@dataclass(frozen=True)
class StatusParser:
    mapped_statuses: dict[str, ReservationStatus]
    # The names in the file for which `find_status` gives None, by key.
    status_names: dict[str, StatusName] = field(default_factory=dict)

    def parse_status(self, text: str) -> ReservationStatus:
        if status := find_status(text) or self.find_mapped_status(parse_name(text)):
            return status
        raise InvalidCellError("unknown_status")

    def find_mapped_status(self, name: str) -> ReservationStatus | None:
        """Also count `name` in `status_names`."""
        key = build_status_key(name)
        status = self.mapped_statuses.get(key)
        if key in self.status_names:
            self.status_names[key].row_count += 1
        elif len(self.status_names) < MAX_STATUS_NAME_COUNT:
            self.status_names[key] = StatusName(name=name, row_count=1, status=status)
        return status
