from apps.notifications.gateways.apns import ApnsGateway
from apps.notifications.gateways.base import Gateway
from apps.notifications.gateways.fcm import FcmGateway
from apps.notifications.models import PushPlatform

GATEWAYS: dict[str, Gateway] = {
    PushPlatform.IOS: ApnsGateway(),
    PushPlatform.ANDROID: FcmGateway(),
}


def list_configured_platforms() -> list[str]:
    return [platform for platform, gateway in GATEWAYS.items() if gateway.is_configured()]
