from collections.abc import Callable
from dataclasses import dataclass

from apps.partners.models import Audience
from apps.referrals.models import FunnelStage
from dev.server.seed.artwork import motifs
from dev.server.seed.artwork.canvas import Canvas, Palette
from dev.server.seed.artwork.images import BLUE, CORAL, ROSE, SKY, SLATE, TEAL, VIOLET


@dataclass(frozen=True)
class Copy:
    """`headline` is drawn on the image."""

    headline: str
    title: str
    body: str
    caption: str


@dataclass(frozen=True)
class SampleItem:
    english: Copy
    palette: Palette
    draw_motif: Callable[[Canvas], None]
    audiences: tuple[Audience, ...] = ()
    target_stage: FunnelStage | str = ""
    spanish: Copy | None = None


SAMPLE_ITEMS = [
    SampleItem(
        Copy(
            "Read a\ncandlestick\nin 60 seconds",
            "Candlesticks for beginners",
            "A short explainer that suits Stories and Shorts.",
            "Open, high, low, close: four prices, one candle. Practise on a demo account first.",
        ),
        TEAL,
        motifs.draw_candles,
        (Audience.CREATOR, Audience.EDUCATOR),
        FunnelStage.SIGNUP,
        Copy(
            "Lee una vela\njaponesa en\n60 segundos",
            "Velas para principiantes",
            "Una explicación breve, ideal para historias y vídeos cortos.",
            "Apertura, máximo, mínimo y cierre: cuatro precios, una vela. Practica antes en demo.",
        ),
    ),
    SampleItem(
        Copy(
            "What is\na spread?",
            "The cost inside every price",
            "Answers the question that new traders ask first.",
            "The spread is the gap between the buy and the sell price. You pay it on every trade, "
            "so check it before you open one.",
        ),
        VIOLET,
        motifs.draw_spread,
        (Audience.CREATOR, Audience.MARKETER),
        spanish=Copy(
            "¿Qué es\nel spread?",
            "El coste dentro de cada precio",
            "Responde a la primera pregunta de quien empieza.",
            "El spread es la diferencia entre el precio de compra y el de venta. Lo pagas en cada "
            "operación, así que revísalo antes.",
        ),
    ),
    SampleItem(
        Copy(
            "Get verified\non the\nfirst try",
            "Verification without the retries",
            "Send it to people who signed up and stopped at the ID check.",
            "Use daylight, show all four corners of your ID, and type your name exactly as it is "
            "printed. That avoids the most common rejections.",
        ),
        BLUE,
        motifs.draw_identity_card,
        (Audience.COMMUNITY_OWNER, Audience.ADVISOR),
        FunnelStage.KYC,
        Copy(
            "Verifícate\nal primer\nintento",
            "Verificación sin repetir",
            "Envíalo a quienes se registraron y no terminaron de verificarse.",
            "Usa luz natural, muestra las cuatro esquinas de tu documento y escribe tu nombre tal "
            "como aparece en él.",
        ),
    ),
    SampleItem(
        Copy(
            "Plan the exit\nbefore you\nenter",
            "How a stop-loss works",
            "A risk lesson for a carousel or a live session.",
            "A stop-loss closes a trade at a level you choose. In a fast market it can fill at a "
            "worse price, so size the trade with that in mind.",
        ),
        CORAL,
        motifs.draw_stop_loss,
        (Audience.EDUCATOR, Audience.ADVISOR),
        FunnelStage.FIRST_TRADE,
    ),
    SampleItem(
        Copy(
            "Practise first.\nUse virtual\nmoney.",
            "Start on a demo account",
            "A low-pressure invitation for ads and link-in-bio pages.",
            "Real prices, virtual money. Learn the platform on a demo account before you decide "
            "whether trading is for you.",
        ),
        SKY,
        motifs.draw_demo_phone,
        (Audience.PPC, Audience.MARKETER),
        FunnelStage.SIGNUP,
    ),
    SampleItem(
        Copy(
            "Leverage\nworks in both\ndirections",
            "Leverage, honestly",
            "Builds trust by explaining the downside first.",
            "At 1:30, a 1% move changes your margin by 30%, up or down. Understand that before "
            "you use leverage.",
        ),
        ROSE,
        motifs.draw_lever,
        (Audience.EDUCATOR, Audience.MASTER_PARTNER),
    ),
    SampleItem(
        Copy(
            "Money in,\nmoney out",
            "Deposits and withdrawals",
            "For verified clients who are unsure about funding.",
            "Use a payment method in your own name, read how withdrawals work, and deposit only "
            "what you can afford to lose.",
        ),
        TEAL,
        motifs.draw_wallet,
        (Audience.COMMUNITY_OWNER, Audience.PPC),
        FunnelStage.DEPOSIT,
    ),
    SampleItem(
        Copy(
            "Why brokers\nask for\nyour ID",
            "What verification is for",
            "Reassures followers who hesitate to upload a document.",
            "The law requires brokers to know who owns each account. Upload your ID only on the "
            "broker’s own site, never in a chat.",
        ),
        SKY,
        motifs.draw_shield,
        (Audience.CREATOR, Audience.PPC),
        FunnelStage.KYC,
    ),
    SampleItem(
        Copy(
            "What moves\nthe price\nof gold?",
            "Gold in three drivers",
            "An evergreen topic for a video or a newsletter.",
            "Interest rates, the dollar and uncertainty all pull on gold, and not always the same "
            "way. Watch them together.",
        ),
        SLATE,
        motifs.draw_gold_bars,
        (Audience.CREATOR, Audience.MARKETER),
    ),
    SampleItem(
        Copy(
            "Three checks\nbefore your\nfirst trade",
            "A first-trade checklist",
            "Pin it in your group for newly funded clients.",
            "Why this trade? Where will you get out? How much could you lose? Write down all "
            "three answers first.",
        ),
        VIOLET,
        motifs.draw_checklist,
        (Audience.COMMUNITY_OWNER, Audience.EDUCATOR),
        FunnelStage.FIRST_TRADE,
    ),
    SampleItem(
        Copy(
            "Keep each\nrisk small",
            "Position sizing in one picture",
            "Helps clients to set a budget before they deposit.",
            "Many traders risk no more than 1% of their balance on one trade. Small positions "
            "don’t prevent losses, but they limit each one.",
        ),
        BLUE,
        motifs.draw_risk_gauge,
        (Audience.ADVISOR, Audience.MASTER_PARTNER),
        FunnelStage.DEPOSIT,
    ),
    SampleItem(
        Copy(
            "When are the\nmarkets\nbusiest?",
            "Trading sessions around the clock",
            "A reference that people save and come back to.",
            "Tokyo, London, New York. Currency markets tend to be busiest when two sessions "
            "overlap, and prices can move faster then.",
        ),
        CORAL,
        motifs.draw_clock,
        (Audience.MARKETER,),
    ),
    SampleItem(
        Copy(
            "Know the\nweek ahead",
            "Reading an economic calendar",
            "Post it on Sunday evening as a weekly habit.",
            "Rate decisions and jobs reports can move prices sharply. Check the calendar before "
            "you hold a trade overnight.",
        ),
        ROSE,
        motifs.draw_calendar,
        (Audience.ADVISOR,),
    ),
    SampleItem(
        Copy(
            "New to\ntrading?\nAsk me.",
            "Host a beginners’ Q&A",
            "Opens a conversation in your group or comments.",
            "No question is too basic. Ask how accounts, charts or costs work, and I’ll explain. "
            "Education only, no tips.",
        ),
        SLATE,
        motifs.draw_conversation,
        (Audience.COMMUNITY_OWNER, Audience.MASTER_PARTNER),
        FunnelStage.SIGNUP,
    ),
]
