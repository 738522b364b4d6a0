from django.urls import path

from seenthere.geocoding import views

urlpatterns = [
    path("geocode", views.GeocodeView.as_view()),
    path("places", views.PlaceCreateView.as_view()),
]
