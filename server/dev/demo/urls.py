from django.urls import path

from dev.demo.views import DemoShopView

urlpatterns = [path("demo-shop", DemoShopView.as_view())]
