import pytest

from keyrack.core.fields import TIME_ZONE_IDS


@pytest.mark.parametrize("file_name", ["Factory", "localtime", "build/etc/localtime"])
def test_other_file_of_a_zoneinfo_directory_is_no_time_zone(file_name):
    assert file_name not in TIME_ZONE_IDS
