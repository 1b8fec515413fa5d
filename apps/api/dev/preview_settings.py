"""Lets the browser preview, which is served from another port, call the API over plain HTTP."""

from config.base_settings import INSTALLED_APPS, MIDDLEWARE

SECURE_SSL_REDIRECT = False

INSTALLED_APPS.append("corsheaders")
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
