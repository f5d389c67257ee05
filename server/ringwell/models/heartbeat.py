"""When a background process last proved that it runs."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ringwell.extensions import Base


class Heartbeat(Base):
    __tablename__ = "heartbeat"

    process_name: Mapped[str] = mapped_column(primary_key=True)
    at: Mapped[datetime]
