from rest_framework.routers import SimpleRouter

from news.views import NewsItemViewSet

router = SimpleRouter(trailing_slash=False)
router.register("news", NewsItemViewSet)

urlpatterns = router.urls
