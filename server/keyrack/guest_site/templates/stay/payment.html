{% from "icons.html" import icon %}
{% macro money(amount) %}{{ translator.format_money(amount, currency) }}{% endmacro %}
{% set transfer = payment.transfer %}
<section class="card stack">
  {% if payment.balance == 0 %}
  <div class="row">
    <h2>{{ t("stay.payment.settled") }}</h2>
    <span class="pill green">{{ icon("check") }}{{ t("stay.payment.paid") }}</span>
  </div>
  {% elif payment.balance < 0 %}
  <div class="row">
    <h2>{{ t("stay.payment.refund") }}</h2>
    <p class="amount">{{ money(-payment.balance) }}</p>
  </div>
  {% else %}
  <div>
    <div class="row">
      <h2>{{ t("stay.payment.deposit" if payment.deposit else "stay.payment.due") }}</h2>
      <p class="amount">{{ money(payment.deposit or payment.balance) }}</p>
    </div>
    <div class="row caption">
      {% if state == "requested" %}
      <p>{{ t("stay.payment.afterAnswer") }}</p>
      {% elif payment.deposit or state not in ("confirmed", "staying") %}
      <p>{{ t("stay.payment.byTransfer" if transfer else "stay.payment.askHosts") }}</p>
      {% else %}
      <p>{{ t("stay.payment.byTransferOrAtProperty" if transfer else "stay.payment.atProperty") }}</p>
      {% endif %}
      {% if payment.bill_amount and payment.bill_amount != (payment.deposit or payment.balance) %}
      <p>{{ t("stay.payment.ofTotal", total=translator.format_money(payment.bill_amount, currency)) }}</p>
      {% endif %}
    </div>
  </div>
  {% if has_other_reservations %}<p class="notice blue">{{ icon("people") }}{{ t("stay.payment.group") }}</p>{% endif %}
  {% if transfer %}
  <div class="transfer">
    {% if payment.code_uri %}<img src="{{ payment.code_uri }}" width="152" height="152" alt="{{ t('stay.payment.code') }}">{% endif %}
    <div>
      <h3>{{ t("stay.payment.scan" if payment.code_uri else "stay.payment.details") }}</h3>
      <dl>
        <dt>{{ t("stay.payment.recipient") }}</dt>
        <dd>{{ transfer.recipient.name }}</dd>
        <dt>IBAN</dt>
        <dd>{{ transfer.iban }}</dd>
        <dt>{{ t("stay.payment.reference") }}</dt>
        <dd>{{ transfer.reference }}</dd>
      </dl>
    </div>
  </div>
  {% endif %}
  {% if state == "confirmed" and not reservations[0].is_party_known %}
  <p class="caption">{{ t("stay.payment.assumedParty") }}</p>
  {% elif payment.has_estimated_tax %}
  <p class="caption">{{ t("stay.payment.estimatedTax") }}</p>
  {% endif %}
  {% endif %}
</section>
