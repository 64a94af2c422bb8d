from django import template

from deals.offers import format_offer
from deals.weekdays import format_weekdays

register = template.Library()
register.filter(format_offer)
register.filter(format_weekdays)
