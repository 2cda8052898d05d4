from django.urls import path

from apps.compliance import views

urlpatterns = [path("countries", views.CountriesView.as_view())]
