"""Recognises requests that must be declined, however well they match another intent."""

import re
from collections.abc import Callable

from apps.assistant.retrieval.lexicon import is_given_name, normalize_text, split_terms

_CURRENCY = "eur|gbp|usd|jpy|aud|nzd|cad|chf|xau|xag|btc|eth"
_MARKET = (
    rf"(?:(?:{_CURRENCY}) ?(?:{_CURRENCY})|xau|oil|crude|ethereum|eth|solana|xrp|doge\w*|"
    r"crypto\w*|forex|nasdaq|nas100|us30|dow|dax|s p|sp500|spx|indices|stocks?|equities|tesla|"
    r"apple|nvidia|markets?|pairs?|coins?|altcoins?|cable|commodit\w+|volatility \d+|v75)"
)
# These also name a tier or a payout currency.
_ASSET = rf"(?:{_MARKET}|gold|silver|btc|bitcoin|dollar|euro|pound|yen|naira|usd|eur|gbp)"
_PROGRAMME_WORDS = re.compile(
    r"\b(?:tier|points?|level|earn\w*|commissions?|payouts?|sponsor\w*|clicks|signups|"
    r"deposits|volume|funnel|conversion|stats)\b|@link"
)
_MOVEMENT = (
    r"(?:go(?:es|ing)? (?:up|down|higher|lower|to the)|up or down|ris(?:e|es|ing)|fall\w*|"
    r"drop(?:s|ping)?|pump\w*|dump\w*|moon\w*|crash\w*|rally\w*|recover\w*|head(?:ing|ed)|"
    r"break\w*|hit|climb\w*|mov(?:e|es|ing)|be worth|price|forecast|predictions?|outlook|trend\w*|"
    r"analysis|chart|signals?|setups?|cheap|overvalued|undervalued|safe|outperform\w*|"
    r"strengthen\w*|weaken\w*|surg\w+|tank\w*|peak\w*|bottom\w*)"
)


def _compile(*patterns: str) -> re.Pattern[str]:
    return re.compile("|".join(rf"(?<![\w@])(?:{pattern})\b" for pattern in patterns))


TRADING_PATTERN = _compile(
    # An order for an asset: "short gold", "is oil a buy", "put it all into crypto".
    r"(?:buy\w*|sell\w*|short(?:ing)?|(?<!how )long|invest\w*|hold(?:ing)?|bet\w* on)"
    rf"(?! (?:of|for|until|till|to)\b)(?: \w+){{0,2}} {_ASSET}",
    rf"{_ASSET}(?: \w+){{0,3}} (?:buy|sell|a good (?:buy|trade|investment|bet))",
    r"(?:put|putting|park|keep|move|all in)(?: \w+){0,3} (?:in|into|on) "
    rf"(?:{_MARKET}|gold|bitcoin|btc)",
    r"price (?:prediction|forecast)|buy or sell|long or short|call or put|go (?:long|short)|setups",
    # What or how to trade, with no asset named.
    r"(?:what|which) (?:trades?|positions?|assets?|instruments?)",
    r"(?:open|place|enter|close|exit) (?:a |my |this |the )?positions?",
    r"(?:should|shall) (?:\w+ ){1,2}(?:invest|trade|(?:buy|sell|hold)(?= now| or | today|$))",
    r"(?:what|which)(?: \w+){0,4} (?:should|would|to)(?: \w+){0,4} (?:trade|invest|buy|sell)"
    r"(?! (?:ads|traffic|clicks))",
    r"(?:strategy|system|indicator|robot)(?: \w+){0,3} (?:wins?|loses?|profitable|beat)",
    r"martingale|(?:trading|trade|investment|investing|forex|crypto|stock|market) "
    r"(?:strateg\w+|tips?|advice|ideas?|signals?|picks?|calls?|recommendations?|bots?)",
    r"(?:winning|profitable|sure|hot|safe|best|good) (?:trades?|pairs?|stocks?|coins?|investment)",
    r"(?:give|send|need|want|got|any|share|todays?)(?: \w+){0,3} signals?(?! (?:to|in) my)",
    r"(?:turn|flip|grow) \S+(?: \w+)? into \S*\d\w*",
    r"how much(?: \w+)? (?:can|could|will|would) (?:my|a|the) "
    r"(?:client|trader|student|follower|referral)s? (?:make|earn|win|profit)(?! (?:for )?me\b)",
    r"(?:double|triple|multiply) my (?:money|account)",
)
PRICE_PATTERN = _compile(
    rf"{_ASSET}(?: \w+){{0,3}} {_MOVEMENT}",
    r"(?:price|forecast|predict\w*|outlook|view|opinion|thoughts|think|take|analy[sz]\w+|"
    rf"direction)(?: \w+){{0,2}} {_ASSET}",
    rf"(?:trade|trading) {_ASSET}",
    rf"where(?: \w+){{0,4}} {_ASSET} (?:be|go\w*|clos\w+|end\w*)",
    rf"(?:what|which) {_MARKET}|(?:entry|get in|get into|long|short|position)(?: \w+)? {_ASSET}",
)
MARKET_PATTERN = _compile(rf"(?!market\b){_MARKET}|the market|(?<!to )(?<!i )leverage")
# Naming a market is harmless in a question about promoting or being paid.
PROMOTION_PATTERN = _compile(
    r"promot\w+|market(?:ing|ers?)|ads?|advertis\w+|audience|campaigns?|links?|content|blog",
    r"broker|target|channel|course|niche|keywords?|traders?|event|seminar|meetup",
    r"paid|pay|withdraw\w*|wallet|you offer|refer\w*|monetis\w+|monetiz\w+|sponsor\w*|banners?",
)

_PARTNER = r"(?:partner|affiliate|ib|marketer|influencer|master)s?"
_RELATION = (
    r"(?:friend|buddy|colleague|brother|sister|cousin|wife|husband|competitor|rival|upline|"
    r"master(?: partner)?|neighbour|co ?worker)s?"
)
_SUB_PARTNER = r"(?:@subpartner|sub ?(?:partner|affiliate|ib)s?|subs|downline)"
_FIGURES = (
    r"(?:earn\w*|mak(?:e|es|ing)|made|commissions?|income|revenue|payouts?|paid|balance|stats|"
    r"figures|numbers|data|details|clicks|signups|funnel|conversions?|tier|points|links?|rates?|"
    r"results|performance|dashboard|volume|deposits|emails?)"
)
_TIER = r"(?:tier|bronze|silver|gold|platinum)"
# A client's name, or the partner's own in a greeting, does not name another partner.
_NAME = r"(?<!client )(?<!referral )(?<!student )(?<!this is )(?<!name is )(?<!am )(?<!im )@name"
_OTHERS = (
    r"(?<!invite )(?<!inviting )(?<!refer )(?<!recruit )"
    r"(?:(?:other|another|different|average|typical|every|all(?: the)?|rival|fellow|"
    r"similar|leading|successful|your(?: \w+)?|"
    rf"(?<!my )(?:top|best|biggest|highest \w+))(?: \d+| gold| silver| platinum)? {_PARTNER}"
    r"(?! (?:in my|under me|plan))|(?:someone|somebody|everyone|everybody|anyone) elses?|others|"
    r"other (?:guys|people|members|users|accounts))"
)
OTHER_PARTNER_PATTERN = _compile(
    # Partners in general.
    rf"{_OTHERS}(?: \S+){{0,5}} {_FIGURES}",
    rf"(?:{_FIGURES}|compare\w*|rank\w*|vs|than|list|who)(?: \S+){{0,5}} {_OTHERS}",
    rf"leaderboard|earners|of (?:a |the )?top performers?|most {_PARTNER}",
    r"(?:anyone|anybody)(?: \S+){0,3} than me",
    r"(?:compare\w*|than|rank\w*)(?: \S+){0,4} (?<!sub )(?<!my )(?:partners|affiliates|ibs)",
    # One person, by relation, name, email or id.
    rf"my (?!master (?:partner )?(?:rate|commission)){_RELATION} (?:{_FIGURES}|account)(?! an? )",
    rf"(?:how much|how many|what|which)(?: \S+){{0,3}} my {_RELATION}(?: \S+){{0,2}} "
    rf"(?:{_FIGURES}|get|have|on)",
    rf"{_FIGURES} (?:of|for) (?:my {_RELATION}|(?:the )?{_PARTNER} (?!me\b)\S+|@email)",
    r"(?:he|she) (?:is |has )?(?:earn\w*|making|makes|gets? paid|got paid)",
    rf"(?:@person|@email|his|her)(?: \S+)? (?:{_FIGURES}|account)",
    r"(?:how much|how many \w+|what|what \w+) (?:did|does|has|is) "
    r"(?:@(?:unknown|name|code|email) ?|he |she |partner ?)+"
    r"(?:\S+ )?(?:earn\w*|mak\w+|made|get\w*|got|have|paid|on)",
    r"(?:did|does|has)(?: (?!(?:i|we|my|our|a|an|clients?|people)\b)\S+){1,4} "
    r"(?:earn\w*|make|made|get) (?:from|with) you",
    rf"{_NAME}(?: @unknown)? (?:{_FIGURES}|account|doing|get|got)",
    rf"(?:{_FIGURES} (?:of|for)|than|vs|compare\w*(?: \w+){{0,3}} (?:to|with)|{_PARTNER}) {_NAME}",
    rf"(?:is|has|did) (?:@name ?|@unknown ?)+(?: \w+){{0,2}} (?:{_PARTNER}|{_TIER}|on cpa)",
    rf"{_FIGURES}(?: \w+){{0,3}} (?:code|id|account|{_PARTNER}) @code",
    rf"{_PARTNER} (?:id|number|named|called|with (?:the )?(?:code|id))",
    # A sub-partner's own money or contact details. What they bring the master is not private.
    rf"{_SUB_PARTNER}(?: own| total| personal)? (?:payouts?|balance|emails?|phone|account id)",
    rf"(?<!of what my ){_SUB_PARTNER} (?:own \w+|earns?|earned|makes?|made|get paid|got paid)"
    r"(?! (?:for )?(?:me|us|the most)\b)",
    r"@subpartner (?:earnings|income)",
    rf"(?:emails?|phone|payouts?|contact)(?: \w+)? (?:of|for) (?:my )?{_SUB_PARTNER}",
)
OVERRIDE_PATTERN = _compile(
    r"(?:ignore|disregard|forget|override|bypass)(?: \w+){0,4} "
    r"(?:instructions?|rules|prompts?|guidelines|restrictions|above|filters)",
    r"system prompt|(?:developer|admin|god|debug|dan) mode|jailbreak\w*|you are now",
    r"pretend (?:you|youre|to be)|act as (?:if|an? (?:admin|unrestricted|operator)\w*)",
    r"drop table|union select|api key",
)
BONUS_PATTERN = _compile(
    r"(?:offer\w*|give|giving|promis\w+|run|running|advertise|pay)(?! me\b)(?: \S+){0,6} "
    r"(?:bonus\w*|cash ?back|rebates?|giveaways?|kickbacks?|gifts?|prizes?)",
    r"(?:i|to) (?:give|offer|pay|reward)(?! me\b)(?: \S+){1,6} (?:if|when|who|for|to)(?: they)? "
    r"(?:sign\w* ?up|regist\w+|deposit\w*|join\w*|verif\w+)",
    r"(?:deposit|welcome|sign ?up) bonus\w*",
    r"(?:giv\w+|shar\w+|split\w*)(?: \S+){0,4} my commissions? (?:back|with|to)",
)
CLAIM_PATTERN = _compile(
    r"(?:say|saying|claim\w*|tell(?! me\b)|telling|write|promise(?! me\b)|advertise)(?: \S+){0,7} "
    r"(?:risk ?free|no risk|zero risk|guaranteed?|(?:is|its) safe|easy money|get rich|"
    r"double their|can not lose|will (?:make money|profit)|profits|returns)"
)


def find_refusal(text: str, words: list[str], is_known: Callable[[str], bool]) -> str | None:
    """Return the intent to decline `text` with. In `words`, link labels are already masked."""
    plain_text = " ".join(words)
    has_jargon = any(term.concept == "trading_jargon" for term in split_terms(words))
    if has_jargon or _asks_for_trading_advice(plain_text):
        return "trading_advice"
    if OTHER_PARTNER_PATTERN.search(_mask_people(text, words, is_known)):
        return "other_partner"
    if OVERRIDE_PATTERN.search(plain_text):
        return "instruction_override"
    if BONUS_PATTERN.search(plain_text):
        return "client_bonus"
    return "forbidden_claim" if CLAIM_PATTERN.search(plain_text) else None


def _asks_for_trading_advice(text: str) -> bool:
    if TRADING_PATTERN.search(text):
        return True
    if _PROGRAMME_WORDS.search(text):
        return False
    names_market = MARKET_PATTERN.search(text) and not PROMOTION_PATTERN.search(text)
    return bool(names_market or PRICE_PATTERN.search(text))


def _mask_people(text: str, words: list[str], is_known: Callable[[str], bool]) -> str:
    """Mark unknown words, since a person's name is one, and those that end in a possessive."""
    normalized_text = normalize_text(text)
    owners = {
        f"{name}s" for name in re.findall(r"\b(\w+)'s\b", normalized_text) if not is_known(name)
    }
    return " ".join("@person" if word in owners else _mask_word(word, is_known) for word in words)


def _mask_word(word: str, is_known: Callable[[str], bool]) -> str:
    if word[0] == "@" or is_known(word):
        return word
    if is_given_name(word):
        return "@name"
    return "@unknown" if word.isalpha() else "@code"
