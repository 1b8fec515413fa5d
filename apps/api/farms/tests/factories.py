"""Factories that also publish their records to the change feed, as the write operations do."""

import factory

from accounts.tests.factories import UserFactory
from farms.models import Farm, Membership, MembershipStatus, Role, VineyardUnit
from sync.feed import record_changes


class FarmFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Farm
        skip_postgeneration_save = True

    name = factory.Sequence(lambda index: f"Farm {index}")
    owner = factory.SubFactory(UserFactory)

    @factory.post_generation
    def publish_record(self, _create, _extracted):
        record_changes(self.id, "farm", [self.id])
        MembershipFactory(farm=self, user=self.owner, role=Role.OWNER)


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership
        skip_postgeneration_save = True

    farm = factory.SubFactory(FarmFactory)
    user = factory.SubFactory(UserFactory)
    invite_email = factory.SelfAttribute("user.email")
    role = Role.AGRONOMIST
    status = MembershipStatus.ACTIVE

    @factory.post_generation
    def publish_record(self, _create, _extracted):
        record_changes(self.farm_id, "membership", [self.id])


class VineyardUnitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = VineyardUnit
        skip_postgeneration_save = True

    farm = factory.SubFactory(FarmFactory)
    name = factory.Sequence(lambda index: f"Unit {index}")
    lat = 44.61
    lon = 7.94
    time_zone = "Europe/Rome"
    area_ha = 2.0
    variety = "Nebbiolo"
    row_spacing_m = 2.5
    vine_spacing_m = 0.9
    bbch_stage = 15
    shoot_length_cm = 20.0

    @factory.post_generation
    def publish_record(self, _create, _extracted):
        record_changes(self.farm_id, "unit", [self.id])
