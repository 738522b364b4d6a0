from django.urls import path

from seenthere.slot import views

urlpatterns = [path("slot-results", views.SlotResultListView.as_view())]
