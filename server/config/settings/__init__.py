"""Production settings, one module per concern. docs/deployment.md lists the variables."""

from config.settings.accounts import *
from config.settings.admin import *
from config.settings.api import *
from config.settings.base import *
from config.settings.logs import *
from config.settings.lottery import *
from config.settings.mail import *
from config.settings.operations import *
from config.settings.redis import *
from config.settings.security import *
from config.settings.storage import *
