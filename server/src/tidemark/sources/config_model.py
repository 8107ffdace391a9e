"""The base class and the field types that all tables of the sources file share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

HttpUrl = Annotated[str, Field(pattern=r"^https?://[^\s/]+\S*$")]


class ConfigModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)
