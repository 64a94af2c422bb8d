from rest_framework.routers import SimpleRouter

from places.views import PlaceViewSet

router = SimpleRouter(trailing_slash=False)
router.register("places", PlaceViewSet)

urlpatterns = router.urls
