import subprocess
import sys
import threading
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from rowan.gateways.email import EmailGateway
from rowan.jobs.reminders import send_reminders
from tests.support.reminders import BIRTH_IN_THREE_DAYS, list_log_states, list_subjects

WAIT_TIMEOUT_SECONDS = 120

# Runs the job with the settings and the time given as arguments.
RUN_JOB_SCRIPT = """
import json, sys
from datetime import datetime
from types import SimpleNamespace
from rowan.context import create_context
from rowan.jobs.reminders import send_reminders
from rowan.settings import Settings
clock = SimpleNamespace(now=lambda: datetime.fromisoformat(sys.argv[2]))
send_reminders(create_context(Settings(secret_key="k" * 32, **json.loads(sys.argv[1])), clock))
"""


@pytest.fixture(autouse=True)
def rose(owner, circle_path):
    return owner.create_person(circle_path, "Rose", birth=BIRTH_IN_THREE_DAYS)


@pytest.fixture
def run_every_quarter_hour(context, clock):
    def run(hours):
        for _ in range(hours * 4):
            send_reminders(context)
            clock.advance(minutes=15)

    return run


def list_recipients(smtp_sink):
    return sorted(email.to for email in smtp_sink.messages)


def test_reminder_is_retried_on_the_next_run_after_an_outage(context, clock, smtp_sink, owner):
    smtp_sink.stop()
    clock.advance(seconds=3)
    send_reminders(context)
    smtp_sink.start()

    clock.advance(minutes=14, seconds=57)
    send_reminders(context)

    assert list_subjects(smtp_sink, owner) == ["Rose turns 90 in 3 days"]
    assert list_log_states(context) == [("email", "sent", 2)]


def test_temporary_refusal_is_retried_three_times(context, clock, smtp_sink, owner):
    smtp_sink.refusals[owner.email] = "450 Mailbox busy"
    first_time_by_attempt = {}

    for _ in range(36 * 4):
        send_reminders(context)
        [(_channel, _status, attempts)] = list_log_states(context)
        first_time_by_attempt.setdefault(attempts, f"{clock.now():%H:%M}")
        clock.advance(minutes=15)

    assert first_time_by_attempt == {1: "12:00", 2: "12:15", 3: "14:15", 4: "20:15"}
    assert list_log_states(context) == [("email", "failed", 4)]


def test_permanent_refusal_is_not_retried(context, smtp_sink, owner, run_every_quarter_hour):
    smtp_sink.refusals[owner.email] = "550 User unknown"

    run_every_quarter_hour(hours=3)

    assert list_log_states(context) == [("email", "failed", 1)]


def test_refused_recipient_does_not_stop_the_others(context, smtp_sink, owner, editor, contributor):
    smtp_sink.refusals[editor.email] = "550 User unknown"

    send_reminders(context)

    assert list_recipients(smtp_sink) == [contributor.email, owner.email]


def test_outage_spends_one_attempt_per_run(context, smtp_sink, editor, contributor):
    smtp_sink.stop()

    send_reminders(context)

    assert list_log_states(context) == [("email", "failed", 1)]


def test_every_member_is_reminded_once_after_an_outage(
    smtp_sink, owner, editor, contributor, run_every_quarter_hour
):
    smtp_sink.stop()
    run_every_quarter_hour(hours=1)
    smtp_sink.start()

    run_every_quarter_hour(hours=3)

    assert list_recipients(smtp_sink) == [contributor.email, editor.email, owner.email]


def test_retry_is_dropped_when_the_person_was_deleted(
    context, clock, smtp_sink, owner, circle_path, rose
):
    smtp_sink.stop()
    send_reminders(context)
    smtp_sink.start()
    owner.delete(f"{circle_path}/people/{rose['id']}")

    clock.advance(minutes=15)
    send_reminders(context)

    assert smtp_sink.messages == []


def test_timeout_after_hand_over_is_not_retried(context, smtp_sink, owner, run_every_quarter_hour):
    smtp_sink.is_stalling = True
    send_reminders(replace(context, email_gateway=EmailGateway(context.settings, 2)))
    smtp_sink.is_stalling = False

    run_every_quarter_hour(hours=1)

    assert list_recipients(smtp_sink) == [owner.email]
    assert list_log_states(context) == [("email", "failed", 1)]


def test_concurrent_runs_send_each_reminder_once(context, smtp_sink, owner, add_member):
    members = [add_member(f"member{index}") for index in range(8)]
    barrier = threading.Barrier(3)

    def run_job(_index):
        barrier.wait()
        send_reminders(context)

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(run_job, range(3)))

    assert list_recipients(smtp_sink) == [user.email for user in [*members, owner]]


def test_killed_run_sends_nothing_twice_and_loses_no_other_message(
    context, clock, smtp_sink, owner, editor, contributor
):
    settings_json = context.settings.model_dump_json(exclude={"secret_key"})
    command = [sys.executable, "-c", RUN_JOB_SCRIPT, settings_json, clock.now().isoformat()]
    smtp_sink.is_stalling = True
    with subprocess.Popen(command) as process:
        is_mid_send = smtp_sink.message_received.wait(WAIT_TIMEOUT_SECONDS)
        process.kill()
    assert is_mid_send
    smtp_sink.is_stalling = False

    clock.advance(minutes=15)
    send_reminders(context)

    assert list_recipients(smtp_sink) == [contributor.email, editor.email, owner.email]
    assert [status for _, status, _ in list_log_states(context)] == ["failed", "sent", "sent"]


def test_shutdown_leaves_unsent_reminders_to_the_next_run(context, smtp_sink, owner, editor):
    smtp_sink.on_message = lambda _email: context.shutdown_requested.set()
    send_reminders(context)
    assert len(smtp_sink.messages) == 1

    context.shutdown_requested.clear()
    send_reminders(context)
    assert list_recipients(smtp_sink) == [editor.email, owner.email]


def test_circle_deleted_during_a_run_does_not_fail_it(
    context, smtp_sink, owner, editor, circle_path
):
    smtp_sink.on_message = lambda _email: owner.delete(circle_path).raise_for_status()

    send_reminders(context)

    assert len(smtp_sink.messages) == 1
    assert list_log_states(context) == []
