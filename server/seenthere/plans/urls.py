from django.urls import path

from seenthere.plans.views import app_links, invite_page, items, members, plans

urlpatterns = [
    path("plans", plans.PlanListView.as_view()),
    path("plans/<uuid:pk>", plans.PlanView.as_view()),
    path("plans/<uuid:pk>/items", items.ItemListView.as_view()),
    path("plans/<uuid:pk>/items/batch", items.ItemBatchView.as_view()),
    path("plans/<uuid:pk>/items/order", items.ItemOrderView.as_view()),
    path("plans/<uuid:pk>/items/<uuid:place_id>", items.ItemView.as_view()),
    path("plans/<uuid:pk>/members/<uuid:user_id>", members.MemberView.as_view()),
    path("plans/<uuid:pk>/owner", members.OwnerView.as_view()),
    path("plans/<uuid:pk>/invite/reset", members.InviteResetView.as_view()),
    path("invites/<str:code>", members.InviteView.as_view()),
    path("invites/<str:code>/join", members.JoinView.as_view()),
    path("join/<str:code>", invite_page.show_invite_page),
    path(".well-known/apple-app-site-association", app_links.get_apple_association),
    path(".well-known/assetlinks.json", app_links.get_android_association),
]
