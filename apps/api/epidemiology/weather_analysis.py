"""The work that depends on the weather alone, which the units of one weather source share."""

from datetime import datetime
from functools import cached_property

import numpy as np

from epidemiology.advice.spray_windows import SprayHours
from epidemiology.arrays import CumulativeSeries, round_known
from epidemiology.diseases import Disease
from epidemiology.host.phenology import compute_development_degree_days, compute_new_leaves
from epidemiology.hourly_weather import HourlyWeather
from epidemiology.inputs import Site
from epidemiology.microclimate.daylight import is_sun_up
from epidemiology.microclimate.season_weather import SeasonWeather, accumulate_development
from epidemiology.models.black_rot import BlackRotModel
from epidemiology.models.botrytis import BotrytisModel
from epidemiology.models.disease_model import DiseaseModel
from epidemiology.models.downy_mildew.model import DownyMildewModel
from epidemiology.models.powdery_mildew import PowderyMildewModel
from epidemiology.results.unit_risk import CurrentConditions
from epidemiology.symptom_forecast import DailyWeather


class WeatherAnalysis:
    """Every model applied to `hourly` as seen at `now`. Each part is computed on first use.

    `hourly` may have any span, including none: hours outside it are unknown.
    """

    def __init__(self, hourly: HourlyWeather, site: Site, now: datetime) -> None:
        self.weather = SeasonWeather(hourly, site, now)
        self.downy_mildew = DownyMildewModel(self.weather)
        self.models: dict[Disease, DiseaseModel] = {
            Disease.DOWNY_MILDEW: self.downy_mildew,
            Disease.POWDERY_MILDEW: PowderyMildewModel(self.weather),
            Disease.BOTRYTIS: BotrytisModel(self.weather),
            Disease.BLACK_ROT: BlackRotModel(self.weather),
        }

    @cached_property
    def development_degree_days(self) -> CumulativeSeries:
        daily_amounts = compute_development_degree_days(self.weather.daily_mean_temp_c)
        return CumulativeSeries(self.weather.days.spread_over_hours(daily_amounts))

    @cached_property
    def new_leaves(self) -> CumulativeSeries:
        daily_amounts = compute_new_leaves(self.weather.daily_mean_temp_c)
        return accumulate_development(self.weather.days.spread_over_hours(daily_amounts))

    @cached_property
    def spray_hours(self) -> SprayHours:
        return SprayHours(self.weather)

    @cached_property
    def daily_weather(self) -> DailyWeather:
        days = self.weather.days
        return DailyWeather(
            start_date=days.first_date,
            mean_temp_c=days.compute_means(self.weather.hourly.air_temp_c),
            rain_mm=days.compute_sums(self.weather.rain_mm),
        )

    @cached_property
    def current_conditions(self) -> CurrentConditions:
        weather, hourly, index = self.weather, self.weather.hourly, self.weather.now_index
        return CurrentConditions(
            air_temp_c=round_known(hourly.air_temp_c.item(index)),
            rel_humidity_pct=round_known(hourly.rel_humidity_pct.item(index)),
            rain_mm=round_known(hourly.rain_mm.item(index)),
            wind_speed_kmh=round_known(hourly.wind_speed_kmh.item(index)),
            leaves_wet=weather.is_wet.item(index) if weather.is_known[index] else None,
            daylight=is_sun_up(weather.site, hourly.start, np.array([weather.now_offset])).item(),
        )
