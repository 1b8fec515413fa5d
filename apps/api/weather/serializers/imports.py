from typing import Any

from rest_framework import serializers

from weather.models import StationImport
from weather.serializers.readings import ReadingFieldNameField
from weather.station_csv.errors import CsvErrorCode
from weather.station_csv.options import DateOrder, FileUnits, LoggerClock


class StationFileSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(error_messages={"empty": "The file is empty."})
    date_order = serializers.ChoiceField([order.value for order in DateOrder], required=False)
    units = serializers.ChoiceField([units.value for units in FileUnits], required=False)
    clock = serializers.ChoiceField([clock.value for clock in LoggerClock], required=False)


class LineProblemSerializer(serializers.Serializer[Any]):
    line_number = serializers.IntegerField(allow_null=True)
    message = serializers.CharField()


class StationImportSummarySerializer(serializers.Serializer[Any]):
    reading_count = serializers.IntegerField()
    dropped_count = serializers.IntegerField()
    first_reading_at = serializers.DateTimeField()
    last_reading_at = serializers.DateTimeField()
    variables = serializers.ListField(child=ReadingFieldNameField())
    rain_mm = serializers.FloatField(allow_null=True)


class StationImportSerializer(serializers.ModelSerializer[StationImport]):
    summary = StationImportSummarySerializer(allow_null=True)
    error_code = serializers.ChoiceField([code.value for code in CsvErrorCode], allow_blank=True)
    problems = LineProblemSerializer(
        many=True, help_text="The first 100 errors of a failed import, or dropped values of a successful one."
    )

    class Meta:
        model = StationImport
        fields = ["id", "status", "progress", "summary", "error_code", "problems"]
