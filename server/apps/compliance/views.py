from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import UserAPIView
from apps.compliance.selectors.countries import list_countries
from apps.compliance.serializers import CountryCollectionSerializer
from apps.core.schema import document_operation


class CountriesView(UserAPIView):
    @document_operation("listCountries", tags=["countries"], response=CountryCollectionSerializer)
    def get(self, request: Request) -> Response:
        return Response(CountryCollectionSerializer({"results": list_countries()}).data)
