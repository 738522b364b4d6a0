from django.urls import path

from seenthere.magazine import views

urlpatterns = [
    path("articles", views.ArticleListView.as_view()),
    path("articles/<uuid:pk>", views.ArticleDetailView.as_view()),
    path("articles/<uuid:pk>/page", views.show_article_page, name="article-page"),
]
