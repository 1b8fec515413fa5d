from django.urls import path

from farms import views

urlpatterns = [
    path("farms/<uuid:farm_id>/deletion-counts", views.FarmDeletionCountsView.as_view()),
    path("units/<uuid:unit_id>/deletion-counts", views.UnitDeletionCountsView.as_view()),
    path("invitations/<uuid:invitation_id>/accept", views.InvitationAcceptView.as_view()),
    path("invitations/<uuid:invitation_id>/decline", views.InvitationDeclineView.as_view()),
    path("memberships/<uuid:membership_id>/resend", views.InvitationResendView.as_view()),
]
