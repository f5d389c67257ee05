import factory

from ringwell.extensions import db
from ringwell.models.profile import PRIVACY_NOTICE_VERSION, Profile
from ringwell.models.share_grant import GrantState, Scope, ShareGrant
from ringwell.models.staff import StaffMember, StaffRole
from ringwell.services.credits import grant_signup_credits
from tests.factories.base import BaseFactory


class ProfileFactory(BaseFactory):
    """An onboarded patient with her signup credits."""

    class Meta:
        model = Profile

    phone = factory.Sequence(lambda index: f"+1415{2_000_000 + index}")
    name = "Ruth Adler"
    birth_year = 1951
    time_zone = "UTC"
    accepted_notice_version = PRIVACY_NOTICE_VERSION

    @classmethod
    def _create(cls, model_class, *args, **kwargs):
        profile = super()._create(model_class, *args, **kwargs)
        grant_signup_credits(profile.id)
        db.session.commit()
        return profile


class StaffMemberFactory(BaseFactory):
    class Meta:
        model = StaffMember

    phone = factory.Sequence(lambda index: f"+1312{2_000_000 + index}")
    name = "Grace Whitfield"
    role = StaffRole.MANAGER


class ShareGrantFactory(BaseFactory):
    """An accepted grant with every scope."""

    class Meta:
        model = ShareGrant

    owner = factory.SubFactory(ProfileFactory)
    viewer = factory.SubFactory(ProfileFactory, name="Anna Adler")
    viewer_phone = factory.SelfAttribute("viewer.phone")
    scopes = factory.LazyFunction(lambda: list(Scope))
    state = GrantState.ACCEPTED
