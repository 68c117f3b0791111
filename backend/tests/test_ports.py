from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context

from tests.support.ports import reserve_port


def test_port_is_reserved_once_in_a_process():
    assert reserve_port() != reserve_port()


def test_unbound_port_is_not_reserved_by_another_process():
    port = reserve_port()

    with ProcessPoolExecutor(1, get_context("spawn")) as executor:
        assert executor.submit(reserve_port).result() != port
