from django.urls import path

from seenthere.bookmarks import views

urlpatterns = [
    path("bookmarks", views.BookmarkListView.as_view()),
    path("bookmarks/<str:target_type>/<uuid:target_id>", views.BookmarkView.as_view()),
]
