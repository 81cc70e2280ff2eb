from dataclasses import dataclass, field

from django.db.models import Q

from vehicles.models import SYNCED_MODELS, ErasedRow, RowType, SyncedRow, SyncState
from vehicles.services.changes import RowKey
from vehicles.services.row_batch import filter_ids


@dataclass(frozen=True)
class Page:
    cursor: int
    rows_by_type: dict[RowType, list[SyncedRow]] = field(
        default_factory=lambda: {row_type: [] for row_type in RowType}
    )
    erased_rows: list[ErasedRow] = field(default_factory=list)


def read_page(*, state: SyncState, cursor: int, page_size: int, sent_keys: set[RowKey]) -> Page:
    """Returns the next `page_size` rows past `cursor`, and the current rows of `sent_keys`.

    A phone ignores a row while it has changes waiting for it, so it needs the row again once they
    are sent. A sent row beyond this page is left for its own page, after any conflict about it.
    """
    if cursor == state.last_sequence_number and not sent_keys:
        return Page(cursor)
    page_end = find_page_end(state=state, cursor=cursor, page_size=page_size)
    up_to_page_end = Q(user_id=state.user_id, sequence_number__lte=page_end)
    past_cursor = Q(sequence_number__gt=cursor)

    rows_by_type = {}
    for model in SYNCED_MODELS:
        was_sent = Q(id__in=filter_ids(sent_keys, model.row_type))
        rows = model.objects.filter(up_to_page_end, past_cursor | was_sent)
        rows_by_type[model.row_type] = list(rows.order_by("sequence_number"))
    was_sent = Q(id__in=[row_id for _, row_id in sent_keys])
    erased_rows = ErasedRow.objects.filter(up_to_page_end, past_cursor | was_sent)
    return Page(page_end, rows_by_type, list(erased_rows))


def find_page_end(*, state: SyncState, cursor: int, page_size: int) -> int:
    """Returns the sequence number of the page's last row, across all tables."""
    if state.last_sequence_number - cursor <= page_size:
        return state.last_sequence_number
    first_table, *other_tables = [
        manager.filter(user_id=state.user_id, sequence_number__gt=cursor)
        .order_by("sequence_number")
        .values_list("sequence_number", flat=True)[:page_size]
        for manager in [*(model.objects for model in SYNCED_MODELS), ErasedRow.objects]
    ]
    sequence_numbers = first_table.union(*other_tables, all=True).order_by("sequence_number")
    return next(iter(sequence_numbers[page_size - 1 : page_size]), state.last_sequence_number)
