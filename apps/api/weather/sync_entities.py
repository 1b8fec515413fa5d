from sync.entities import SyncEntity
from weather.models import Station
from weather.publication import STATION_ENTITY
from weather.serializers.stations import StationSerializer


class StationEntity(SyncEntity[Station]):
    name = STATION_ENTITY
    serializer_class = StationSerializer
    queryset = Station.objects.prefetch_related("links")


SYNC_ENTITIES = [StationEntity()]
