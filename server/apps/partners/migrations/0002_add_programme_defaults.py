from django.db import migrations

PLANS = [
    (
        "revshare",
        "Revenue share",
        "Up to 45% of net revenue",
        "Earn for as long as your clients trade.",
        "",
    ),
    (
        "turnover",
        "Turnover",
        "Up to 1.5% of each stake",
        "Earn on volume, whatever the result.",
        "",
    ),
    ("cpa", "CPA", "$100 per qualified client", "One payment for each new trader.", ""),
    (
        "master",
        "Master partner",
        "20% of sub-partner commissions",
        "Earn from your own clients and from your network.",
        "master",
    ),
]
TIER_RULES = [
    ("bronze", 0, 0, ["Links and dashboards", "Email support"]),
    ("silver", 1_000, 500, ["Priority email support"]),
    ("gold", 5_000, 2_000, ["Account manager"]),
    ("platinum", 20_000, 5_000, ["Account manager", "Tier rewards"]),
    ("platinum_plus", 50_000, 15_000, ["Senior account manager", "Top tier rewards"]),
]


def add_programme_defaults(apps, schema_editor):
    apps.get_model("partners", "Programme").objects.create(
        payout_schedule_text="Each month’s commissions are credited to your trading account at the start of the next month.",
        tier_points_text="You earn points when the clients you refer verify, deposit and trade. The programme team adds them to your account.",
    )
    for position, (plan_id, name, rate_text, description, role) in enumerate(PLANS):
        apps.get_model("partners", "Plan").objects.create(
            id=plan_id,
            type=plan_id,
            name=name,
            rate_text=rate_text,
            description=description,
            requires_role=role,
            position=position,
        )
    for tier, min_points, sponsorship_cap, benefits in TIER_RULES:
        apps.get_model("partners", "TierRule").objects.create(
            tier=tier, min_points=min_points, sponsorship_cap=sponsorship_cap, benefits=benefits
        )


class Migration(migrations.Migration):
    dependencies = [("partners", "0001_initial")]
    operations = [migrations.RunPython(add_programme_defaults, migrations.RunPython.noop)]
