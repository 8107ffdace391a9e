from tidemark.calendar.tasks import append_due_reminders
from tidemark.core.clock import DAY_MS, HOUR_MS, MINUTE_MS
from tidemark.events.log import DISPATCH_TASK_NAME


async def list_reminders_at(calendar, runtime, *times):
    for time in times:
        runtime.clock.time_ms = time
        await append_due_reminders(runtime)
    return [(event["releaseAt"], event["leadMinutes"]) for event in await calendar.list_events()]


async def test_each_lead_fires_once(calendar, runtime):
    release_at = await calendar.schedule_release("cpi", inMinutes=2_000)
    leads_minutes = [1440, 60, 15, 0]
    times = [
        release_at - lead * MINUTE_MS + delay for lead in leads_minutes for delay in (0, 2_000)
    ]

    reminders = await list_reminders_at(calendar, runtime, *times)

    assert reminders == [(release_at, lead) for lead in leads_minutes]
    assert runtime.task_queue.requests.count((DISPATCH_TASK_NAME,)) == 4


async def test_lead_does_not_fire_early(calendar, runtime):
    release_at = await calendar.schedule_release("cpi", inMinutes=45)

    assert await list_reminders_at(calendar, runtime, release_at - 15 * MINUTE_MS - 1) == []


async def test_indicators_released_together_share_one_reminder(calendar, runtime):
    release_at = await calendar.schedule_release("cpi", inMinutes=45)

    await list_reminders_at(calendar, runtime, release_at - 15 * MINUTE_MS)

    assert [event["indicatorCodes"] for event in await calendar.list_events()] == [
        ["cpi", "coreCpi"]
    ]


async def test_lead_that_passed_before_the_release_was_listed_is_skipped(calendar, runtime):
    release_at = await calendar.schedule_release("cpi", inMinutes=58)

    assert await list_reminders_at(calendar, runtime, release_at - 55 * MINUTE_MS) == []


async def test_lead_that_passed_during_a_long_outage_is_skipped(calendar, runtime):
    release_at = await calendar.schedule_release("cpi", inMinutes=120)

    assert await list_reminders_at(calendar, runtime, release_at - 40 * MINUTE_MS) == []


async def test_postponed_release_moves_its_reminders(calendar, runtime):
    original_time = await calendar.schedule_release("cpi", inMinutes=120)
    new_time = await calendar.schedule_release("cpi", releaseAt=original_time + 3 * DAY_MS)

    reminders = await list_reminders_at(
        calendar, runtime, original_time - HOUR_MS, original_time, new_time - HOUR_MS
    )

    assert reminders == [(new_time, 60)]


async def test_cancelled_release_drops_its_reminders(calendar, runtime):
    release_at = await calendar.schedule_release("cpi", inMinutes=120)
    await calendar.send_control("cancel", indicatorCode="cpi")
    await calendar.refresh_after()

    assert await list_reminders_at(calendar, runtime, release_at - HOUR_MS, release_at) == []
