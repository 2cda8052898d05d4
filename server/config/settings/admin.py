from typing import Any

from django.templatetags.static import static

_SHADES = ["50", "100", "200", "300", "400", "500", "600", "700", "800", "900", "950"]


def _build_palette(colors: str) -> dict[str, str]:
    return dict(zip(_SHADES, colors.split(), strict=True))


def _get_logo_url(request: object) -> str:
    return static("back_office/logo.svg")


UNFOLD: dict[str, Any] = {
    "SITE_TITLE": "Tributary",
    "SITE_HEADER": "Tributary",
    "SITE_SUBHEADER": "Back office",
    "SITE_URL": None,
    "SITE_ICON": _get_logo_url,
    "SITE_FAVICONS": [{"rel": "icon", "type": "image/svg+xml", "href": _get_logo_url}],
    "BORDER_RADIUS": "10px",
    "COLORS": {
        "base": _build_palette(
            "#F6F7FB #EEF1F7 #E5E7EB #CBD2DF #9AA8BF #5B6980 "
            "#475569 #334061 #263150 #111830 #0B1020"
        ),
        # Unfold uses shade 600 in the light theme and shade 500 for text in the dark one.
        "primary": _build_palette(
            "#F4F6FF #E9EEFF #CFD8FF #AEBCFF #8FA2FF #7088FF "
            "#1F3DF5 #1930CC #15279F #212C5C #0B1550"
        ),
    },
    "STYLES": [lambda request: static("back_office/styles.css")],
    "LOGIN": {
        "form": "apps.accounts.admin_forms.StaffLoginForm",
        "image": lambda request: static("back_office/login.svg"),
    },
    "SIDEBAR": {"navigation": "apps.core.admin_navigation.build_navigation"},
    "DASHBOARD_CALLBACK": "apps.account_lifecycle.admin.add_dashboard",
}
