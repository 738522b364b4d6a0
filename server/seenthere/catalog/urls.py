from django.urls import path

from seenthere.catalog import views

urlpatterns = [
    path("videos", views.VideoListView.as_view()),
    path("videos/<uuid:pk>", views.VideoDetailView.as_view()),
    path("suggestions", views.SuggestionsView.as_view()),
    path("regions", views.RegionListView.as_view()),
    path("regions/<uuid:pk>", views.RegionBriefingView.as_view()),
    path("popular-spots", views.PopularSpotListView.as_view()),
    path("places/<uuid:pk>", views.PlaceDetailView.as_view()),
]
