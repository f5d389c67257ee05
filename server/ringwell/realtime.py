"""The Socket.IO entry: `gunicorn -k gevent ringwell.realtime:app`, without --preload."""

from ringwell.production import create_production_app

app = create_production_app("gevent")
