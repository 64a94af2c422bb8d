from django.urls import path

from lottery.views import CloudPrizeLookupView, PeriodListView

urlpatterns = [
    path("periods", PeriodListView.as_view()),
    path("cloud-prizes/lookup", CloudPrizeLookupView.as_view()),
]
