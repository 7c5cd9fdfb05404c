{% extends "legal/page.html" %}

{% block content %}
<section class="summary">
  <h2>In short</h2>
  <p>
    {{ page.school_name }} provides Ledgerline to its staff for recording the school’s income and
    expenses. By using it you agree to record entries honestly and to keep your account to yourself.
  </p>
</section>

<section>
  <h2>Your account</h2>
  <ul>
    <li>An admin invites you, sets your role and can deactivate your account.</li>
    <li>Do not share your password or a code that was mailed to you.</li>
    <li>If you lose your phone, sign it out from another device or tell an admin at once.</li>
  </ul>
</section>

<section>
  <h2>Recording entries</h2>
  <ul>
    <li>Record only the school’s money, with the true amount and date.</li>
    <li>
      Attach only receipts and invoices that belong to the entry, and leave out personal details
      that the books do not need.
    </li>
    <li>
      An entry made offline exists only on your phone until it is sent. Removing the app before then
      loses it.
    </li>
  </ul>
</section>

<section>
  <h2>Review</h2>
  <p>
    A staff entry counts in totals and reports only after an admin approves it. An approved entry
    cannot be edited, and only an admin can delete it. Every change of status is recorded with who
    made it and when.
  </p>
</section>

<section>
  <h2>The school’s records</h2>
  <p>
    Entries and receipts are the school’s records and stay in its books after you leave. Treat what
    you see or export as confidential, and share it only as the school permits.
  </p>
</section>

<section>
  <h2>What Ledgerline does not do</h2>
  <p>
    Ledgerline records payments; it does not make them, and an approval is not a reimbursement. Its
    reports are sums of what was entered, not tax or accounting advice. The service may sometimes be
    unavailable.
  </p>
</section>

<section>
  <h2>Leaving, and changes</h2>
  <p>
    You can request deletion of your account in Settings at any time; the privacy policy says what
    is erased. The school may update these terms, and this page always shows the current ones. They
    do not replace your agreement with the school or your rights under the law.
  </p>
</section>
{% endblock %}
