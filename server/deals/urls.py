from rest_framework.routers import SimpleRouter

from deals.views import DealViewSet

router = SimpleRouter(trailing_slash=False)
router.register("deals", DealViewSet)

urlpatterns = router.urls
